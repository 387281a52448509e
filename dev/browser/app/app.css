#root {
  position: fixed;
  inset: 0;
  display: flex;
  flex-direction: column;
  overflow: clip;
  -webkit-font-smoothing: antialiased;
}

/* A phone draws neither permanent scrollbars nor a focus outline inside a text field. */
* {
  scrollbar-width: none;
}

input:not([type='date']),
textarea {
  outline: none;
}
