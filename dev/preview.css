/* On a phone, a multiline input grows with its text and no input has a focus ring. */
textarea {
  field-sizing: content;
}
input,
textarea {
  outline: none;
}

.picker {
  padding: 12px;
  border: 1px solid;
  border-radius: 12px;
  background: none;
  font: 24px Inter_400Regular;
}

aside {
  display: none;
}

@media (min-width: 800px) {
  html {
    display: grid;
    place-items: center;
    padding-right: 320px;
    background: #dde3ea;
    overflow: hidden;
  }

  /* The transform makes the body the containing block of the app's fixed-position modals. */
  html body {
    width: 390px;
    height: min(844px, 96vh);
    overflow: visible;
    transform: translateZ(0);
  }
  #root {
    overflow: hidden;
    box-shadow: 0 8px 40px #0e172633;
  }

  aside {
    display: block;
    position: absolute;
    top: 0;
    left: calc(100% + 32px);
    width: 288px;
    max-height: 100%;
    overflow-y: auto;
    color: #3c4a5e;
    font:
      13px/1.5 system-ui,
      sans-serif;
  }
  aside h2 {
    margin: 16px 0 8px;
    font-size: inherit;
  }
  aside nav {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }
  aside a,
  aside button {
    padding: 4px 10px;
    border: 0;
    border-radius: 8px;
    background: #fff;
    color: #147a75;
    font: inherit;
    text-decoration: none;
    cursor: pointer;
  }
  aside pre {
    max-height: 200px;
    margin: 0 0 6px;
    padding: 10px;
    overflow-y: auto;
    border-radius: 8px;
    background: #fff;
    font: inherit;
    white-space: pre-wrap;
  }
}
