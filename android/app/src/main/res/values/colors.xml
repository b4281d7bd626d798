<!-- Written by "npm run generate:icons". -->
<resources>
    <color name="background">#f5f7fa</color>
    <color name="mint_bottom">#d4f7e2</color>
    <color name="mint_top">#f0faf4</color>
    <color name="primary">#177a43</color>
</resources>
