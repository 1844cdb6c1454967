<resources>
    <!-- canvas and accent are the colours of src/app/theme/tokens.js. -->
    <color name="canvas">#F6F3EC</color>
    <color name="accent">#C93A1B</color>
    <color name="ic_launcher_background">#FF6B4A</color>
</resources>
