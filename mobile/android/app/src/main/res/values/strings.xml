<resources>
  <string name="app_name">Focus Routine</string>
</resources>
