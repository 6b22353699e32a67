/*
 * In a browser, react-native-screens hides a covered screen with display: none. FlashList then measures each
 * row as 0 px high and renders the whole list. These rules keep the screen's layout, as a phone does.
 */
#root div[style*='display: none'] {
  display: flex !important;
}

#root div[style*='display: none'],
#root div[style*='display: none'] * {
  visibility: hidden !important;
}
