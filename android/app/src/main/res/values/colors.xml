<resources>
    <!-- Tints the text cursor and the date picker. -->
    <color name="accent">#44700C</color>
    <color name="bootsplash_background">#1A2151</color>
</resources>
