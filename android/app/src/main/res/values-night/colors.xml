<resources>
    <!-- Equal to DARK_COLORS in src/theme/colors.ts. -->
    <color name="surface">#13161A</color>
    <color name="accent">#8AABFF</color>
</resources>
