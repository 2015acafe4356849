import { hideAsync } from 'expo-splash-screen'
import { Component, type ReactNode } from 'react'
import { reportCrash } from '../../device/crashReports'
import { i18n } from '../../locales/i18n'
import { ActionButton } from '../Basics/ActionButton'
import { Message } from '../Messages/Message'
import { Page } from './Page'

/** A broken screen must not take down the process that is recording. React needs a class here. */
export class CrashBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false }

  static getDerivedStateFromError = () => ({ crashed: true })

  componentDidCatch(error: unknown) {
    reportCrash(error)
    // In a first render, the navigator that would hide the splash screen never gets ready.
    void hideAsync()
  }

  render() {
    if (!this.state.crashed) return this.props.children
    return (
      <Page bare>
        <Message
          heading={1}
          picture="crash"
          title={i18n.t('common.crash.title')}
          body={i18n.t('common.crash.body')}
        >
          <ActionButton
            label={i18n.t('common.retry')}
            onPress={() => this.setState({ crashed: false })}
          />
        </Message>
      </Page>
    )
  }
}
