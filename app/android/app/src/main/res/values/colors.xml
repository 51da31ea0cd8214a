<resources>
    <color name="canvas">#F6F7F8</color>
    <color name="accent">#655BDC</color>
</resources>
