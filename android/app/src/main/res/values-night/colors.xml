<resources>
    <color name="accent">#A9B6FF</color>
    <color name="screen_background">#121218</color>
</resources>
