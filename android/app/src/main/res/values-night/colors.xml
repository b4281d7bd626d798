<!-- Written by "npm run generate:icons". -->
<resources>
    <color name="background">#0f1318</color>
    <color name="mint_bottom">#12291e</color>
    <color name="mint_top">#0f1318</color>
    <color name="primary">#4cd08a</color>
</resources>
