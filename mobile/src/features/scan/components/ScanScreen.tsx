import { CameraView } from 'expo-camera'
import CameraOff from 'lucide-react-native/icons/camera-off'
import Flashlight from 'lucide-react-native/icons/flashlight'
import ImageIcon from 'lucide-react-native/icons/image'
import { type ReactNode, useRef, useState } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { Button, Chips, EmptyState, IconButton, Row } from '@/components/ui'
import { colors, radius, space } from '@/theme'
import { takePicture } from '../device/pictures'
import { useCameraAccess } from '../hooks/useCameraAccess'
import { useScanner } from '../hooks/useScanner'
import { changeTray, useTray } from '../tray-store'
import { CameraSettings } from './CameraSettings'
import { CaptureBar } from './CaptureBar'
import { ScanSheet } from './ScanSheet'
import { TrayCard } from './TrayCard'
import { Viewfinder } from './Viewfinder'

const MODES = [
  { value: false, label: 'One box' },
  { value: true, label: 'Scan many' },
]

export function ScanScreen(): ReactNode {
  const { top } = useSafeAreaInsets()
  const access = useCameraAccess()
  const scanner = useScanner()
  const { isScanningMany } = useTray()
  const camera = useRef<CameraView>(null)
  const [isTorchOn, setTorchOn] = useState(false)
  const [hasCameraFailed, setCameraFailed] = useState(false)
  const isCameraOn = access === 'granted' && !hasCameraFailed
  const [isCameraReady, setCameraReady] = useState(false)
  if (isCameraReady && !isCameraOn) setCameraReady(false)

  return (
    <View role="main" aria-label="Scan" style={[styles.screen, { paddingTop: top }]}>
      {isCameraOn && (
        <CameraView
          ref={camera}
          facing="back"
          enableTorch={isTorchOn}
          style={StyleSheet.absoluteFill}
          onCameraReady={() => setCameraReady(true)}
          onMountError={() => setCameraFailed(true)}
        />
      )}
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Row spread wrap gap="xs">
          <View style={styles.plate}>
            <Chips
              label="Scan mode"
              choices={MODES}
              value={isScanningMany}
              onChange={(value) => {
                scanner.show(null)
                changeTray(() => ({ isScanningMany: value }))
              }}
            />
          </View>
          <Row gap="xs">
            {isCameraOn && (
              <IconButton
                icon={Flashlight}
                label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
                color={isTorchOn ? 'caution' : 'heading'}
                style={styles.plate}
                onPress={() => setTorchOn(!isTorchOn)}
              />
            )}
            <IconButton
              icon={ImageIcon}
              label="Choose a picture"
              color="heading"
              style={styles.plate}
              onPress={() => void scanner.scanChosenPicture()}
            />
          </Row>
        </Row>

        {access === 'denied' && scanner.progress === 'idle' ? (
          <EmptyState
            icon={CameraOff}
            title="Camera access is off"
            message="Allow the camera to scan a box. You can also type its barcode or search."
          >
            <CameraSettings />
          </EmptyState>
        ) : hasCameraFailed && scanner.progress === 'idle' ? (
          <EmptyState
            icon={CameraOff}
            title="The camera did not start"
            message="Another app may be using it. You can also type the barcode or search."
          >
            <Button label="Try again" onPress={() => setCameraFailed(false)} />
          </EmptyState>
        ) : (
          <Viewfinder progress={scanner.progress} />
        )}

        <CaptureBar
          isReady={isCameraReady}
          isBusy={scanner.progress !== 'idle'}
          onType={() => scanner.show({ kind: 'typing' })}
          onSearch={() => scanner.search()}
          onCapture={
            isCameraOn ? () => scanner.scanPicture(() => takePicture(camera.current)) : null
          }
        />
        {isScanningMany && <TrayCard />}
      </ScrollView>
      <ScanSheet scanner={scanner} />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { flexGrow: 1, gap: space.snug, padding: space.md },
  // Keeps a control legible over a bright box.
  plate: { flexShrink: 1, borderRadius: radius.pill, backgroundColor: colors.scrim },
})
