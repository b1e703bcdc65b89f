<resources>
    <!-- Equal to LIGHT_COLORS in src/theme/colors.ts. -->
    <color name="surface">#FFFFFF</color>
    <color name="accent">#1F4FDB</color>
</resources>
