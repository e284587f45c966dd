<resources>
    <color name="app_background">#FFFFFF</color>
    <color name="app_accent">#FF7F50</color>
</resources>
