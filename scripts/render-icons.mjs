// Renders the icons in assets/ from assets/logo.svg. Requires rsvg-convert (librsvg).
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const logo = readFileSync('assets/logo.svg', 'utf8');
const backgroundColor = logo.match(/<rect [^>]*fill="(.+?)"/)[1];
const [beak, body, upperWing, lowerWing, eye] = logo.match(/<(path|circle) .*\/>/g);
const bird = beak + body + upperWing + lowerWing + eye;

function setPaint(shape, attributes) {
  return shape.replace(/fill=".+?"/, attributes);
}

// Android tints these icons and reads only their alpha channel, so details become gaps.
const silhouette = `
  <mask id="silhouette">
    ${setPaint(beak, 'fill="#fff"')}
    ${setPaint(body, 'fill="#fff"')}
    ${setPaint(lowerWing, 'fill="#fff" stroke="#000" stroke-width="1.6" stroke-linejoin="round"')}
    ${setPaint(upperWing, 'fill="#fff" stroke="#000" stroke-width="1.6" stroke-linejoin="round"')}
    ${setPaint(eye, 'fill="#000"')}
  </mask>
  <rect width="96" height="96" fill="#fff" mask="url(#silhouette)"/>`;

/** Places `shapes` in a square canvas that extends the logo's 96 units by `margin` on each side. */
function createSvg(shapes, margin) {
  const viewBox = [-margin, -margin, 96 + 2 * margin, 96 + 2 * margin].join(' ');
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}">${shapes}</svg>`;
}

function renderPng(name, svg, size, background = 'transparent') {
  const options = ['--width', size, '--background-color', background];
  execFileSync('rsvg-convert', [...options, '--output', `assets/${name}.png`], { input: svg });
}

// Keeps the bird inside the adaptive icon's safe zone, a circle of 66/108 of the canvas.
const ADAPTIVE_ICON_MARGIN = 28;

renderPng('icon', createSvg(bird, 0), 1024, backgroundColor);
renderPng('adaptive-icon', createSvg(bird, ADAPTIVE_ICON_MARGIN), 1024);
renderPng('monochrome-icon', createSvg(silhouette, ADAPTIVE_ICON_MARGIN), 1024);
renderPng('notification-icon', createSvg(silhouette, -9), 96);
renderPng('splash-icon', logo, 1024);
