#root {
  max-width: 430px;
  margin: 0 auto;
  overflow: hidden;
  scrollbar-width: none;
}

#root * {
  scrollbar-width: none;
}

#root input,
#root textarea {
  outline: none;
  /* A field's size is in points, which a phone scales and a browser does not. */
  font-size: 1rem !important;
}

/* Unlike a phone, a browser scrolls a clipped box to a focused element while a sheet slides in. */
#root div[style*='overflow: hidden'] {
  overflow: clip !important;
}

/* react-native-web ignores thumbColor when a switch is on. */
#root div:has(> input[role='switch']) > div:nth-child(2) {
  background-color: #fff !important;
}
