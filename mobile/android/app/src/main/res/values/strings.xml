<resources>
  <string name="app_name" translatable="false">Songround</string>
</resources>
