#dev-panel {
  position: fixed;
  inset: 0;
  z-index: 10000;
  box-sizing: border-box;
  overflow-y: auto;
  padding: 16px;
  background: #fffcf8;
  color: #2a2130;
  font:
    14px/1.4 system-ui,
    sans-serif;
}

#dev-panel h1 {
  margin: 0 0 8px;
  font-size: 17px;
}
#dev-panel h2 {
  width: 100%;
  margin: 0;
  font-size: 14px;
  color: #5b3a7e;
}

#dev-panel section {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  padding: 12px 0;
  border-top: 1px solid #e4dbd3;
}

#dev-panel :is(p, ul, pre, details, label) {
  width: 100%;
  margin: 0;
  box-sizing: border-box;
}
#dev-panel label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}
#dev-panel :is(ul, pre) {
  max-height: 220px;
  overflow: auto;
  padding: 0;
  list-style: none;
  font-size: 13px;
}
#dev-panel li {
  padding: 4px 0;
}

#dev-panel :is(button, select, input) {
  padding: 5px 10px;
  border: 1px solid #cfc3da;
  border-radius: 8px;
  background: #fff;
  color: inherit;
  font: inherit;
}

#dev-panel button {
  background: #ece3f4;
  cursor: pointer;
}
#dev-panel button:disabled {
  opacity: 0.5;
  cursor: progress;
}

/* On a phone, a multiline input grows with its text. */
textarea {
  field-sizing: content;
}

.picker-input {
  padding: 12px;
  border: 1px solid;
  border-radius: 12px;
  background: none;
  font: 22px Figtree_400Regular;
}

.tab-lock-message {
  padding: 24px;
  font:
    16px system-ui,
    sans-serif;
}

/* On a wide window the body is the phone frame. Its transform contains fixed-position sheets. */
@media (min-width: 860px) {
  html {
    overflow: hidden;
    background: #d9d1c7;
  }

  html body {
    width: 390px;
    height: min(844px, 100vh - 32px);
    margin: 16px 0 0 calc(50% - 402px);
    overflow: visible;
    transform: translateZ(0);
  }

  #root,
  [aria-modal] {
    overflow: hidden;
    border-radius: 28px;
  }

  #dev-panel {
    position: absolute;
    inset: 0 auto 0 414px;
    width: 390px;
    border-radius: 20px;
  }

  #dev-panel .close-button {
    display: none;
  }
}
