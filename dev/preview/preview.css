@font-face {
  font-family: NotoSansLao-Regular;
  src: url('../../src/assets/fonts/NotoSansLao-Regular.ttf');
}
@font-face {
  font-family: NotoSansLao-Medium;
  src: url('../../src/assets/fonts/NotoSansLao-Medium.ttf');
}
@font-face {
  font-family: NotoSansLao-SemiBold;
  src: url('../../src/assets/fonts/NotoSansLao-SemiBold.ttf');
}
@font-face {
  font-family: NotoSansLao-Bold;
  src: url('../../src/assets/fonts/NotoSansLao-Bold.ttf');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

#root {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 40px;
  background: #d9dfe8;
}

.phone {
  position: relative;
  display: flex;
  width: 390px;
  height: min(844px, 100% - 48px);
  overflow: hidden;
  border: 8px solid #14213a;
  border-radius: 36px;
}

.panel {
  box-sizing: border-box;
  width: 360px;
  max-height: calc(100% - 32px);
  padding: 4px 24px 16px;
  overflow-y: auto;
  border-radius: 16px;
  background: #fff;
  color: #14213a;
  font:
    14px/1.6 NotoSansLao-Regular,
    sans-serif;
}

.panel h2 {
  margin: 20px 0 6px;
  font:
    16px NotoSansLao-Bold,
    sans-serif;
}

.panel p {
  margin: 4px 0;
}

.panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 30px;
}

.panel code {
  user-select: all;
}

.date-input {
  padding: 14px;
  border: 1px solid #8490a3;
  border-radius: 12px;
  font:
    16px NotoSansLao-Regular,
    sans-serif;
}

.viewer {
  position: absolute;
  inset: 0;
  z-index: 1;
  background: #000 center / contain no-repeat;
}

@media (max-width: 820px) {
  .phone {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 0;
  }

  .panel {
    display: none;
  }
}
