export const documents = {
  /** Opens the page in a new tab, from which the browser can print it to PDF. */
  async sharePdf({ html }) {
    window.open(URL.createObjectURL(new Blob([html], { type: 'text/html' })));
  },
};
