import axios from 'axios';
import type { Platform } from '../src/platform/types';
import { requestCode } from '../src/services/auth/authService';
import { endSession, signIn } from '../src/services/auth/session';
import { useSessionStore } from '../src/stores/sessionStore';

type DemoUser = { email: string; displayName: string; description: string };

async function signInAs(platform: Platform, email: string): Promise<void> {
  await requestCode({ email });
  const { data: messages } = await axios.get<{ text: string }[]>('/dev-tools/messages', {
    params: { to: email },
  });
  const [code = ''] = messages.flatMap(message => message.text.match(/^\d{6}\b/) ?? []);
  if (useSessionStore.getState().user) {
    await endSession(platform);
  }
  await signIn(platform, { email, code });
}

export function showStatus(text: string): void {
  document.getElementById('demo-status')?.replaceChildren(text);
}

/** Fills the list beside the app with one sign-in button per demo user. */
export async function showDemoUsers(platform: Platform): Promise<void> {
  const { data: users } = await axios.get<DemoUser[]>('/dev-tools/demo-users');
  const buttons = users.map(({ email, displayName, description }) => {
    const button = document.createElement('button');
    button.textContent = `${email}\n${displayName} · ${description}`;
    button.onclick = () => {
      showStatus('');
      signInAs(platform, email).catch(error => showStatus(String(error)));
    };
    return button;
  });
  document.getElementById('demo-user-buttons')?.replaceChildren(...buttons);
}
