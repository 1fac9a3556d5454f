.thread-row {
  display: flex;
  align-items: center;
  gap: 12px;
  padding-block: 4px;
  contain: inline-size;
}
.thread-preview {
  display: block;
  overflow: hidden;
  color: var(--muted);
  font-weight: 400;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.thread-unread .thread-preview {
  color: var(--foreground);
  font-weight: 500;
}
.thread-page {
  gap: 12px;
  height: 100dvh;
}

/* The reversed direction keeps the newest message in view with no script. */
.conversation {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  min-height: 200px;
  padding: 20px;
  overflow-y: auto;
}
.conversation ol {
  display: flex;
  flex-direction: column;
  gap: 14px;
}
.conversation ol:not(:has(.message))::before {
  content: attr(data-empty-text);
  color: var(--muted);
  text-align: center;
}
.earlier-messages {
  align-self: center;
}
.message {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 4px;
}
.message-reply {
  align-items: flex-end;
}
.bubble {
  max-width: min(480px, 85%);
  overflow: hidden;
  border-radius: 20px 20px 20px 6px;
  background: var(--fill);
}
.message-reply .bubble {
  border-radius: 20px 20px 6px;
  background: var(--solid);
  color: var(--on-solid);
}
.bubble p {
  padding: 10px 16px;
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.bubble:has(img, video) {
  width: 340px;
}
.bubble :is(img, video) {
  width: 100%;
  max-height: 340px;
}
.bubble video {
  background: black;
}
.bubble img {
  object-fit: cover;
}
.composer {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-end;
  gap: 10px;
}
.composer-file {
  flex-basis: 100%;
}
.composer textarea {
  flex: 1;
  min-width: 0;
  min-height: 44px;
  max-height: 8lh;
  padding: 10px 18px;
  border: 1px solid var(--input-border);
  border-radius: 22px;
  background: var(--card);
  font-size: 1rem;
  outline-offset: -1px;
  resize: none;
  field-sizing: content;
}
