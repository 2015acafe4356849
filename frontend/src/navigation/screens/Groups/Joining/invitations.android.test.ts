import {
  button,
  fire,
  jog,
  kill,
  openLink,
  openSwipedApp,
  recorder,
  screen,
  settle,
  shows,
  swipeAway,
  tab,
  tap,
  type,
} from '../../../../../testing/app'
import { cannedServer, group } from '../../../../../testing/groupsServer'
import { currentPhone as phone } from '../../../../../testing/phone'

const LINK = 'https://api.example.org/join/ABCD2345'
const INVITED = 'You are invited to “Sunday strollers”'

const typedCode = () => screen().getByLabelText('Invite code').props.value
const camera = () => screen().UNSAFE_queryByType('CameraView')
const swipeBack = () =>
  fire(
    screen()
      .UNSAFE_root.findAll(({ type, props }) => type === 'RNSScreen' && props.onDismissed)
      .at(-1),
    'dismissed',
    { nativeEvent: { dismissCount: 1 } },
  )

test("the first release's link survives sign-in, names the group, and asks before joining", async () => {
  phone().launchUrl = 'relaxedrunning://join/abcd2345'
  const { sent, signIn } = cannedServer()
  await signIn()
  expect([shows(INVITED), sent['post /groups/join']]).toEqual([true, undefined])
  await tap('Join')
  expect(sent['post /groups/join']).toEqual({
    code: 'ABCD2345',
    sentAt: expect.stringMatching(/^2025-06-02/),
  })
  expect([shows('5 of 10 mi together'), shows('Elm, Fern')]).toEqual([true, true])

  const share = jest.spyOn(require('react-native').Share, 'share').mockResolvedValue({})
  await tap('Invite people')
  await tap('Share the link')
  await tap('Copy the link')
  expect(share).toHaveBeenCalledWith({ message: expect.stringContaining(LINK) })
  const qr = screen().UNSAFE_getByType(require('react-native-qrcode-svg').default)
  expect([phone().clipboard, qr.props.value]).toEqual([LINK, LINK])
})

test('a link opens over whatever is showing, and a run carries on under it', async () => {
  const { replies, signIn } = cannedServer()
  await signIn()
  phone().diskFull = true
  await openLink('https://api.example.org/join/WXYZ6789')
  await openLink(LINK)
  expect([shows(INVITED), typedCode()]).toEqual([true, 'ABCD2345'])
  await swipeBack()
  phone().diskFull = false

  await tap('Start')
  await openLink(LINK)
  await jog(100)
  let answer
  replies['post /groups/join'] = new Promise((resolve) => (answer = resolve))
  await tap('Join')
  await swipeBack()
  await settle(() => answer(group), 100)
  expect([Boolean(button('Pause')), shows('Sunday strollers')]).toEqual([true, false])
  expect(recorder().points().length).toBeGreaterThan(5)
})

test('an invitation that was put aside does not open again after a swipe-away', async () => {
  await cannedServer().signIn()
  await openLink(LINK)
  await swipeBack()
  await swipeAway()
  await openSwipedApp()
  expect([shows(INVITED), Boolean(button('Start'))]).toEqual([false, true])
})

test('the camera is asked for on a tap, and only an invitation fills in the code', async () => {
  const { sent, signIn } = cannedServer()
  await signIn()
  await tab('Groups')
  await tap('Join a group')
  expect(phone().prompts).not.toContain('camera')
  phone().answer = 'denied'
  await tap('Scan a QR code')
  expect([shows(/camera is not allowed/), camera()]).toEqual([true, null])

  phone().permissions.camera = 'granted'
  await tap('Scan a QR code')
  await fire(camera(), 'mountError', { message: 'In use' })
  expect(shows(/camera could not start/)).toBe(true)
  await tap('Scan a QR code')
  await fire(camera(), 'barcodeScanned', { data: 'https://example.org/menu' })
  expect([shows('That QR code is not an invitation.'), typedCode()]).toEqual([true, ''])
  await fire(camera(), 'barcodeScanned', { data: LINK })
  await settle(undefined, 50)
  expect([typedCode(), camera(), shows(INVITED)]).toEqual(['ABCD2345', null, true])
  expect(sent['post /groups/join']).toBeUndefined()
})

test('Welcome names the group, and a guest who backs out keeps the invitation until sign-in', async () => {
  const { open, openAsGuest } = cannedServer()
  await open()
  await openLink(LINK)
  expect(shows(/You are invited to “Sunday strollers”. Sign in/)).toBe(true)
  await kill()
  await openAsGuest()
  expect(shows(INVITED)).toBe(true)
  await swipeBack()
  await kill()
  await open()
  expect([shows(INVITED), Boolean(button('Start'))]).toEqual([false, true])
  await tab('Groups')
  expect(shows(INVITED)).toBe(true)
  await tap('Sign in')
  await type('E-mail address', 'runner@example.org')
  await tap('Send me a code')
  await type('Six-digit code', '123456')
  await settle(undefined, 100)
  expect(typedCode()).toBe('ABCD2345')
  await swipeBack()
  expect(button('Join')).toBeNull()
})
