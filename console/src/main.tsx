import './platform/zodWithoutEval';
import './ui/fonts.css';
import { createRoot } from 'react-dom/client';
import { App } from './App';

createRoot(document.getElementById('root') ?? document.body).render(<App />);
