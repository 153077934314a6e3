<resources>
  <!-- The values of the same names in src/shared/theme.ts. -->
  <color name="accent">#ffa028</color>
  <color name="background">#12100d</color>
  <color name="panel">#1b1814</color>
</resources>
