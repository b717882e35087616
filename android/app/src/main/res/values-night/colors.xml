<resources>
    <color name="accent">#94C23C</color>
</resources>
