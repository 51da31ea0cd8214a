<resources>
    <bool name="light_canvas">false</bool>
</resources>
