@import '../fonts.css';
@import 'panel.css';
@import 'handset.css';
@import 'narrow.css';
