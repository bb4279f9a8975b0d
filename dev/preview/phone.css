@font-face {
  font-family: PlusJakartaSans-Medium;
  src: url('../../src/assets/fonts/PlusJakartaSans-Medium.ttf');
}
@font-face {
  font-family: PlusJakartaSans-SemiBold;
  src: url('../../src/assets/fonts/PlusJakartaSans-SemiBold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-Bold;
  src: url('../../src/assets/fonts/PlusJakartaSans-Bold.ttf');
}
@font-face {
  font-family: PlusJakartaSans-ExtraBold;
  src: url('../../src/assets/fonts/PlusJakartaSans-ExtraBold.ttf');
}
html,
body,
#phone {
  display: flex;
  flex-direction: column;
  height: 100%;
  margin: 0;
  overflow: hidden;
  text-rendering: geometricPrecision;
}
/* A phone draws neither focus rings nor scroll bars. */
* {
  outline: none;
  scrollbar-width: none;
}
