<resources>
    <color name="action">#3DAEFF</color>
    <color name="bootsplash_background">#0B0F18</color>
</resources>
