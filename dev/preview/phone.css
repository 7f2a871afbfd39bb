@font-face {
  font-family: Roboto-Regular;
  src: url(../../assets/fonts/Roboto-Regular.ttf);
}
@font-face {
  font-family: Roboto-Medium;
  src: url(../../assets/fonts/Roboto-Medium.ttf);
}
@font-face {
  font-family: RobotoSlab-Medium;
  src: url(../../assets/fonts/RobotoSlab-Medium.ttf);
}
@font-face {
  font-family: RobotoSlab-Bold;
  src: url(../../assets/fonts/RobotoSlab-Bold.ttf);
}
@font-face {
  font-family: RobotoMono-Medium;
  src: url(../../assets/fonts/RobotoMono-Medium.ttf);
}
@font-face {
  font-family: RobotoMono-Bold;
  src: url(../../assets/fonts/RobotoMono-Bold.ttf);
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url(@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf);
}

html,
body,
#app {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

#app {
  display: flex;
  flex-direction: column;
  background: #006783;
}
