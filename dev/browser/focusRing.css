/* A field's frame shows the focus, so the browser's outline on the input inside it is redundant. */
input:not([type='date'], [type='time']),
textarea {
  outline: none;
}
