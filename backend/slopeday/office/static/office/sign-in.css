.sign-in {
  width: min(420px, 100% - 32px);
  margin: 12dvh auto 32px;
  overflow: hidden;
}
.sign-in header {
  display: flex;
  align-items: center;
  gap: 14px;
  padding: 32px 24px;
  background:
    url("peaks.svg") right bottom / 160px no-repeat,
    var(--card-gradient);
  color: var(--on-solid);
}
.sign-in header img {
  border-radius: 14px;
  box-shadow: 0 0 0 2px rgb(255 255 255 / 35%);
}
.sign-in header strong {
  display: block;
  font-size: 1.25rem;
  line-height: 1.2;
}
.sign-in .text-link {
  margin-block: -10px;
}
