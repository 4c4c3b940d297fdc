/* A phone draws no focus ring inside a text field. */
input,
textarea {
  outline: none;
}
