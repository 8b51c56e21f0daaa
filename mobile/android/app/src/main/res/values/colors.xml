<resources>
  <color name="primary">#0A7671</color>
  <color name="window_background">#FAF7F2</color>
  <color name="bootsplash_background">#DDF3F0</color>
  <color name="icon_background">#DDF3F0</color>
</resources>
