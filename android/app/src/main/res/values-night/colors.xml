<resources>
    <color name="canvas">#131218</color>
    <color name="accent">#FF6B4A</color>
</resources>
