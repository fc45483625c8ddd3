<resources>
    <color name="accent">#4C5FCB</color>
    <color name="screen_background">#F7F7FB</color>
</resources>
