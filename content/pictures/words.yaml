# Maps a word id to an object name. See docs/pictures.md.
