.preview {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  gap: 48px;
  align-items: flex-start;
  justify-content: center;
  padding: 24px;
  overflow: auto;
  color: #e6e9ef;
  background: #14171d;
  color-scheme: dark;
  font:
    13px/20px system-ui,
    sans-serif;

  button,
  select {
    height: 28px;
    padding: 0 10px;
    border: 1px solid #3a414f;
    border-radius: 8px;
    color: inherit;
    background: #262b36;
    font: inherit;
    cursor: pointer;
  }

  button:hover,
  select:hover {
    border-color: #8fd3c7;
  }
}

.preview .phone {
  position: relative;
  display: flex;
  overflow: hidden;
  border: 8px solid #000;
  border-radius: 36px;
  outline: 1px solid #3a414f;

  iframe {
    border: 0;
  }

  button {
    position: absolute;
    inset: 0;
    height: auto;
    border: 0;
    background: #000;
  }
}

.preview .panel {
  flex: 0 1 620px;

  h1 {
    margin: 8px 0 4px;
    font-size: 20px;
  }

  h2 {
    margin: 0 0 8px;
    color: #f0cfa0;
    font-size: 12px;
    letter-spacing: 1.5px;
    text-transform: uppercase;
  }

  p {
    margin: 0 0 20px;
    color: #a9b2c6;
  }

  section {
    padding: 16px;
    border-radius: 14px;
    background: #1c2028;
  }

  select {
    width: 150px;
  }

  .sections {
    display: grid;
    grid-template-columns: repeat(auto-fit, minmax(280px, 1fr));
    gap: 12px;
  }

  .condition {
    display: flex;
    align-items: center;
    justify-content: space-between;
    padding: 3px 0;
  }

  .actions {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    margin-top: 10px;
  }
}
