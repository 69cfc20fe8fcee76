/*
 * A covered screen keeps its layout on a phone. The web navigator sets `display: none`, under which
 * FlashList measures each row as 0 points high and then renders all of them.
 */
[aria-hidden="true"][style*="display: none"] {
  display: flex !important;
  visibility: hidden;
}
