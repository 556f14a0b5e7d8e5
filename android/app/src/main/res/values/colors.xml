<!-- These values repeat lightColors in src/shared/theme/tokens.ts. -->
<resources>
    <color name="background">#f7f8fa</color>
    <color name="primary">#0969da</color>
    <color name="icon_background">#0969da</color>
</resources>
