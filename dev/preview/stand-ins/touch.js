// After a tap Chromium also sends a mouse click, which a tablet never does. On a page of the viewer
// it would hit whatever the tap has just opened.
document.addEventListener('touchend', (event) => {
  if (event.cancelable && event.target.closest('[role=document]')) event.preventDefault();
});
