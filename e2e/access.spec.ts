import { source as axeSource } from 'axe-core'
import { expect, test } from './support/fixtures'
import { enlargeText, tour } from './support/tour'

const SMALL = { width: 320, height: 640 }

/** Text that runs off the side, and controls too small for a thumb. */
function layoutFaults() {
  const shown = [...document.querySelectorAll('#root *, [role=dialog] *')].filter(
    (node) => node.checkVisibility() && !node.closest('svg, [aria-hidden=true]'),
  )
  const box = (node) => node.getBoundingClientRect()
  const cutOff = shown.filter(
    (node) =>
      node.matches('[dir=auto]') && (box(node).right > innerWidth + 1 || box(node).left < -1),
  )
  const tiny = shown.filter(
    (node) =>
      node.matches('[role=button], [role=radio], [role=tab], input') &&
      Math.min(box(node).width, box(node).height) < 47.5,
  )
  return [...cutOff, ...tiny].map((node) => node.outerHTML.slice(0, 300))
}

/** Text that is half way through a fade would be taken for too faint. */
function skipFades() {
  const sheet = new CSSStyleSheet()
  sheet.replaceSync('* { animation-duration: 0s !important; transition-duration: 0s !important }')
  document.adoptedStyleSheets.push(sheet)
}

async function faultsOn(page) {
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }))
  const found = violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  )
  return [...found, ...(await page.evaluate(layoutFaults))]
}

for (const [language, colorScheme, textScale] of [
  ['en', 'light', 1],
  ['es', 'dark', 1],
  ['en', 'dark', 2],
  ['es', 'light', 2],
])
  test(`every screen is accessible at 320 points: ${language}, ${colorScheme}, text × ${textScale}`, async ({
    newPhone,
    server,
  }) => {
    const phone = await newPhone({ viewport: SMALL, colorScheme, locale: `${language}-ES` })
    await enlargeText(phone, textScale)
    await phone.context.addInitScript(axeSource)
    await phone.context.addInitScript(skipFades)
    await tour(phone, server, language, async (screen) =>
      expect.soft(await faultsOn(phone.page), screen).toEqual([]),
    )
  })
