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
}
