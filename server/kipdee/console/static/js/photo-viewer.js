const MAX_ZOOM = 5;

function initializeViewer(viewer) {
  const viewport = viewer.querySelector('.photo-viewport');
  const image = viewport.querySelector('img');
  const photoButtons = viewer.querySelectorAll('[data-photo-url]');
  const errorMessage = viewer.querySelector('.photo-error');
  let zoom = 1;
  let rotationDegrees = 0;

  // Keeps the point at the centre of the viewport in position.
  function setZoom(requestedZoom) {
    const centerX =
      (viewport.scrollLeft + viewport.clientWidth / 2) / viewport.scrollWidth;
    const centerY =
      (viewport.scrollTop + viewport.clientHeight / 2) / viewport.scrollHeight;
    zoom = Math.min(Math.max(requestedZoom, 1), MAX_ZOOM);
    viewport.style.setProperty('--zoom', zoom);
    viewport.scrollTo(
      centerX * viewport.scrollWidth - viewport.clientWidth / 2,
      centerY * viewport.scrollHeight - viewport.clientHeight / 2,
    );
  }

  function setRotation(degrees) {
    rotationDegrees = degrees % 360;
    viewport.style.setProperty('--rotation', `${rotationDegrees}deg`);
    image.classList.toggle('sideways', rotationDegrees % 180 !== 0);
  }

  function selectPhoto(selectedButton) {
    for (const button of photoButtons) {
      button.setAttribute('aria-pressed', button === selectedButton);
    }
    errorMessage.hidden = true;
    image.src = selectedButton.dataset.photoUrl;
    setZoom(1);
    setRotation(0);
  }

  const commands = {
    rotate: () => setRotation(rotationDegrees + 90),
    zoomIn: () => setZoom(zoom + 1),
    zoomOut: () => setZoom(zoom - 1),
  };
  for (const button of viewer.querySelectorAll('[data-command]')) {
    button.addEventListener('click', commands[button.dataset.command]);
  }
  for (const button of photoButtons) {
    button.addEventListener('click', () => selectPhoto(button));
  }
  viewport.addEventListener('mousemove', event => {
    const isDragging = event.buttons === 1;
    if (isDragging) {
      viewport.scrollBy(-event.movementX, -event.movementY);
    }
  });
  image.addEventListener('error', () => {
    errorMessage.hidden = false;
  });
  selectPhoto(photoButtons[0]);
}

document.querySelectorAll('.photo-viewer').forEach(initializeViewer);
