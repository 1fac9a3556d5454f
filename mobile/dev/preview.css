/* A multiline input grows with its text on a phone. A browser needs this to do the same. */
textarea {
  field-sizing: content;
}
