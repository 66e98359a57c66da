import { launch } from './launch';

void launch(process.env);
