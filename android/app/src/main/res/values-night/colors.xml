<resources>
    <color name="app_background">#0E0F11</color>
</resources>
