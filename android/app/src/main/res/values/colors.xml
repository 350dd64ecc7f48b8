<resources>
    <color name="action">#006BCC</color>
    <color name="bootsplash_background">#ffffff</color>
</resources>
