.preview {
  display: flex;
  flex: 1;
  min-width: 0;
  font:
    14px/20px Commissioner_500Medium,
    sans-serif;
}
.preview-phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
}
/* A phone draws no permanent scroll bars, and no focus ring on a text field. */
.preview-phone * {
  scrollbar-width: none;
}
.preview-phone input,
.preview-phone textarea {
  outline: none;
}
/* A phone's multiline field grows with its text. */
.preview-phone textarea {
  field-sizing: content;
}
.preview-panel {
  display: none;
}
.preview-banner {
  position: fixed;
  inset: 8px 8px auto;
  padding: 10px 14px;
  border-radius: 12px;
  background: #1d2b3c;
  color: #ffffff;
  pointer-events: none;
  overflow-wrap: anywhere;
  animation: hide-banner 0s 4s forwards;
}
@keyframes hide-banner {
  to {
    visibility: hidden;
  }
}

.wallpaper {
  display: flex;
  flex-wrap: wrap;
  align-content: flex-start;
  gap: 12px;
  padding: 12px;
  border-radius: 24px;
  background: linear-gradient(160deg, #3b5670, #1d2733);
}
.widget-gallery {
  position: absolute;
  inset: 0;
  border-radius: 0;
  overflow: auto;
}
.widget,
.widget * {
  flex: none;
  text-align: left;
}
.widget-layout {
  display: flex;
  max-width: 100%;
  overflow: hidden;
}
.widget-text {
  display: -webkit-box;
  -webkit-box-orient: vertical;
  max-width: 100%;
  overflow: hidden;
  white-space: pre-line;
  overflow-wrap: anywhere;
}

@media (min-width: 760px) {
  .preview {
    align-items: center;
    justify-content: center;
    gap: 32px;
    background: #dcd8d6;
    color: #262223;
  }
  .preview-phone,
  .preview-panel {
    flex: none;
    height: min(844px, 100vh - 32px);
  }
  .preview-phone {
    width: 390px;
    border-radius: 24px;
    box-shadow: 0 12px 40px #26222333;
  }
  .preview-banner {
    display: none;
  }
  .preview-panel {
    display: block;
    width: 310px;
    overflow-y: auto;
  }
  .preview-panel h2 {
    margin: 16px 0 6px;
    font-family: Commissioner_700Bold, sans-serif;
  }
  .preview-panel nav {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
  }
  .preview-panel a,
  .preview-panel p {
    padding: 6px 12px;
    border-radius: 14px;
    background: #fbfaf9;
  }
  .preview-panel p {
    margin-bottom: 6px;
    white-space: pre-line;
    overflow-wrap: anywhere;
  }
}
