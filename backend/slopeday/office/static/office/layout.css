.shell {
  display: flex;
  min-height: 100dvh;
}
.page {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 20px;
  min-width: 0;
  max-width: 1280px;
  margin-inline: auto;
  padding: 28px 32px;
  container-type: inline-size;
}
.page-narrow {
  max-width: 860px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 16px;
  min-height: 44px;
}
.page-heading {
  flex: auto;
  /* A long title stays beside the back button and moves the other buttons to the next line. */
  max-width: calc(100% - 60px);
}
.stack {
  display: flex;
  flex-direction: column;
  gap: 20px;
  min-width: 0;
}
.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: 20px 24px;
}
@container (width >= 820px) {
  .columns {
    grid-template-columns: minmax(0, 3fr) minmax(0, 2fr);
  }
  .columns-equal {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}

@media (width < 1100px) {
.page {
    padding: 24px 20px;
  }
}
@media (width < 600px) {
.shell {
    flex-direction: column;
  }
  .page {
    width: 100%;
  }
}
