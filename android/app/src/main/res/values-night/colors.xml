<!-- These values repeat darkColors in src/shared/theme/tokens.ts. -->
<resources>
    <color name="background">#0d1117</color>
    <color name="primary">#58a6ff</color>
</resources>
