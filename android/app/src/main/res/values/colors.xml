<resources>
    <color name="bootsplash_background">#1b4f72</color>
</resources>
