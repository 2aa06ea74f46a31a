.content-text {
  box-sizing: border-box;
  field-sizing: content;
  width: 100%;
  max-width: 48rem;
  min-height: 2lh;
  max-height: 70vh;
  font-size: 0.875rem;
  line-height: 1.5;
}

.aligned .flex-container > label {
  flex-shrink: 0;
}

.field-body .content-text {
  min-height: 20rem;
}

.field-title input,
.field-activity_title input,
.field-narrator input {
  box-sizing: border-box;
  width: 100%;
  max-width: 48rem;
}

/* The row's caption would repeat the text field below it. */
.content-rows td.original p {
  display: none;
}

.inline-group .tabular .content-rows tr.has_original td {
  padding-top: 8px;
}

.content-rows .field-text {
  width: 100%;
  min-width: 16rem;
}

.content-audio {
  display: grid;
  gap: 4px;
}

.content-audio audio {
  height: 36px;
}

.content-preview {
  width: 160px;
  border-radius: 8px;
}

.content-snippet {
  user-select: all;
}

.object-tools a.content-publish {
  background: var(--default-button-bg);
}

.content-review {
  max-width: 60rem;
}

.content-review section {
  margin: 20px 0;
  padding: 0 16px 16px;
  border: 1px solid var(--border-color);
  border-radius: 4px;
}

.content-review .content-problems {
  border-color: var(--error-fg);
}

.content-problems h2 {
  color: var(--error-fg);
}

.content-review .submit-row {
  align-items: center;
  gap: 20px;
}

td.field-group {
  white-space: nowrap;
}

.content-items {
  width: 100%;
}
