@font-face {
  font-family: "DM Sans";
  font-weight: 100 1000;
  font-display: swap;
  src: url("DMSans%5Bopsz%2Cwght%5D.ttf") format("truetype");
}
