import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/admin/',
  plugins: [react()],
  // The app serves the fonts, from the same origin.
  build: { rolldownOptions: { external: [/^\/fonts\//] } },
  server: { proxy: { '^/(api|fonts)/': 'http://127.0.0.1:4000' } },
});
