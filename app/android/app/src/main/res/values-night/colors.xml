<resources>
    <color name="canvas">#17151F</color>
    <color name="accent">#C6C2FF</color>
</resources>
