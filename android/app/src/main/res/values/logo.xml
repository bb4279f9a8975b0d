<!-- The shapes of docs/images/logo.svg, on its grid of 96. -->
<resources>
    <string name="logo_tile" translatable="false">M22 0h52a22 22 0 0 1 22 22v52a22 22 0 0 1 -22 22h-52a22 22 0 0 1 -22 -22v-52a22 22 0 0 1 22 -22Z</string>
    <string name="logo_corners" translatable="false">M18 34v-8a8 8 0 0 1 8 -8h8M62 18h8a8 8 0 0 1 8 8v8M78 62v8a8 8 0 0 1 -8 8h-8M34 78h-8a8 8 0 0 1 -8 -8v-8</string>
    <string name="logo_pin" translatable="false">M48 69C38 58.5 33 51 33 43.5a15 15 0 0 1 30 0C63 51 58 58.5 48 69ZM42.5 43.5a5.5 5.5 0 0 0 11 0a5.5 5.5 0 0 0 -11 0Z</string>
</resources>
