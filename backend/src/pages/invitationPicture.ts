import { html } from './page'

const flags = [
  [110, 54],
  [138, 63],
  [166, 68],
  [194, 68],
  [222, 63],
  [250, 54],
].map(
  ([x = 0, y = 0], i) =>
    html`<path
      transform="translate(${x} ${y}) rotate(${(180 - x) / 4})"
      fill="${i % 2 ? '#d9663d' : '#ffa500'}"
      d="M-7 0H7L0 14Z"
    />`,
)

/** Bunting over a path, after the app's own picture for an invitation. */
export const invitationPicture = html`<svg
  class="picture"
  viewBox="0 20 360 150"
  aria-hidden="true"
>
  <path fill="var(--sky)" d="M0 0H360V180H0Z" />
  <path fill="var(--far-hill)" d="M0 102C70 86 110 80 180 102S300 112 360 96V180H0Z" />
  <path fill="var(--near-hill)" d="M0 132C60 122 120 114 200 124S320 136 360 129V180H0Z" />
  <path fill="var(--path)" d="M162 121l36 3l38 56H124Z" />
  <path fill="none" stroke="#9a6a43" stroke-width="3" d="M92 150V44M268 150V44" />
  <path fill="none" stroke="#9a6a43" d="M92 46Q180 92 268 46" />
  ${flags}
</svg>`
