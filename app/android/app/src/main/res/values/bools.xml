<resources>
    <bool name="light_canvas">true</bool>
</resources>
