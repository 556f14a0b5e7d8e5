// React Native sets up Fast Refresh on phones only. This must run before the renderer loads.
import HMRClient from 'metro-runtime/src/modules/HMRClient';
import RefreshRuntime from 'react-refresh/runtime';

RefreshRuntime.injectIntoGlobalHook(window);
window.__ReactRefresh = { ...RefreshRuntime, performFullRefresh: () => location.reload() };

const client = new HMRClient(`ws://${location.host}/hot`);
const entryPoints = [document.currentScript.src];
client.send(JSON.stringify({ type: 'register-entrypoints', entryPoints }));
client.on('error', ({ message }) => console.error(message));
client.enable();
